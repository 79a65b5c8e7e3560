export const activityStrings = {
  filterLabel: 'Show',
  filter: {all: 'All', ride: 'Rides', delivery: 'Deliveries', seat: 'Seats'},
  status: {
    active: 'In progress',
    booked: 'Booked',
    completed: 'Completed',
    cancelled: 'Cancelled',
    expired: 'No driver',
    disputed: 'In review',
  },
  unread: '{{count}} unread',
  empty: {
    ride: {
      title: 'No rides yet — book your first',
      body: 'Pick two landmarks and see the fare before you book.',
      action: 'Book a ride',
    },
    delivery: {
      title: 'No deliveries yet',
      body: 'Send a parcel across campus and follow it all the way.',
      action: 'Send a parcel',
    },
    seat: {
      title: 'No seats booked yet',
      body: 'Share the cost of a trip to another campus, or ride to an event.',
      action: 'Find inter-city seats',
    },
  },
};
