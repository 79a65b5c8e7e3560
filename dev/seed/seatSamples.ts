import type {Vehicle} from '@domain/documents/user';
import type {MinorUnits} from '@domain/money';
import type {TimeZone} from '@domain/time';

interface DriverSample {
  name: string;
  vehicle: Pick<Vehicle, 'type' | 'make' | 'colour' | 'plate' | 'seats'>;
  starTotal: number;
  ratingCount: number;
}

/** Days from today, and the hour on that day in the campus's time zone. */
export type SampleTime = [dayOffset: number, hour: number];

export interface OfferSample {
  driverIndex: number;
  /** True for a journey to the driver's own campus. */
  isReturn?: boolean;
  time: SampleTime;
  landmarkId: string;
  price: MinorUnits;
  bookedSeats: number;
}

export interface EventSample {
  title: string;
  description: string;
  time: SampleTime;
  venueId: string;
  shuttles: {
    driverIndex: number;
    minutesBefore: number;
    landmarkId: string;
    price: MinorUnits;
    minSeats: number;
    bookedSeats: number;
  }[];
}

export interface CountrySample {
  timeZone: TimeZone;
  /** Events take place at the first campus; offers run between the two. */
  campusIds: [string, string];
  /** A matric number of the first campus, without its last digit. */
  idPrefix: string;
  organiserName: string;
  passengerName: string;
  drivers: DriverSample[];
  offers: OfferSample[];
  events: EventSample[];
}

/** Invented people and events. */
export const COUNTRY_SAMPLES: CountrySample[] = [
  {
    timeZone: 'Africa/Lagos',
    campusIds: ['unilag', 'oau'],
    idPrefix: '18999910',
    organiserName: 'Bisi Coker',
    passengerName: 'Kemi Lawal',
    drivers: [
      {
        name: 'Bola Ogunleye',
        starTotal: 202,
        ratingCount: 42,
        vehicle: {
          type: 'minivan',
          make: 'Toyota Sienna',
          colour: 'Grey',
          plate: 'EKY-204GH',
          seats: 6,
        },
      },
      {
        name: 'Emeka Nwosu',
        starTotal: 132,
        ratingCount: 27,
        vehicle: {
          type: 'car',
          make: 'Toyota Corolla',
          colour: 'Blue',
          plate: 'APP-917KD',
          seats: 4,
        },
      },
      {
        name: 'Segun Afolabi',
        starTotal: 409,
        ratingCount: 87,
        vehicle: {
          type: 'bus',
          make: 'Toyota Hiace',
          colour: 'White',
          plate: 'LSR-358XA',
          seats: 14,
        },
      },
      {
        name: 'Hauwa Bello',
        starTotal: 288,
        ratingCount: 60,
        vehicle: {
          type: 'bus',
          make: 'Nissan Urvan',
          colour: 'Silver',
          plate: 'KTU-640XB',
          seats: 14,
        },
      },
    ],
    offers: [
      {driverIndex: 0, time: [1, 7.5], landmarkId: 'main-gate', price: 650_000, bookedSeats: 2},
      {driverIndex: 1, time: [1, 13], landmarkId: 'new-hall', price: 700_000, bookedSeats: 3},
      {driverIndex: 2, time: [3, 8], landmarkId: 'sports-centre', price: 480_000, bookedSeats: 5},
      {driverIndex: 0, time: [5, 15], landmarkId: 'main-gate', price: 600_000, bookedSeats: 0},
      {
        driverIndex: 0,
        time: [2, 14],
        landmarkId: 'student-union-building',
        price: 650_000,
        bookedSeats: 1,
        isReturn: true,
      },
      {
        driverIndex: 2,
        time: [4, 9],
        landmarkId: 'main-gate',
        price: 480_000,
        bookedSeats: 0,
        isReturn: true,
      },
    ],
    events: [
      {
        title: 'Inter-hall Football Final',
        description: 'Jaja meet Mariere for the cup. Gates open an hour before kick-off.',
        time: [1, 16],
        venueId: 'sports-centre',
        shuttles: [
          {
            driverIndex: 3,
            minutesBefore: 45,
            landmarkId: 'king-jaja-hall',
            price: 20_000,
            minSeats: 6,
            bookedSeats: 9,
          },
        ],
      },
      {
        title: 'Freshers’ Night',
        description:
          'Live music, food stalls and every society in one hall. Bring your student ID.',
        time: [6, 18],
        venueId: 'multipurpose-hall',
        shuttles: [
          {
            driverIndex: 2,
            minutesBefore: 45,
            landmarkId: 'honours-hall',
            price: 30_000,
            minSeats: 10,
            bookedSeats: 4,
          },
          {
            driverIndex: 3,
            minutesBefore: 30,
            landmarkId: 'moremi-hall',
            price: 25_000,
            minSeats: 8,
            bookedSeats: 9,
          },
        ],
      },
      {
        title: 'Careers Fair',
        description:
          'Meet employers who are hiring interns and graduates. Bring copies of your CV.',
        time: [13, 10],
        venueId: 'j-f-ade-ajayi-auditorium',
        shuttles: [
          {
            driverIndex: 2,
            minutesBefore: 40,
            landmarkId: 'second-gate',
            price: 25_000,
            minSeats: 6,
            bookedSeats: 0,
          },
        ],
      },
    ],
  },
  {
    timeZone: 'Africa/Accra',
    campusIds: ['ug-legon', 'knust'],
    idPrefix: '1099991',
    organiserName: 'Efua Asante',
    passengerName: 'Yaw Boateng',
    drivers: [
      {
        name: 'Kofi Owusu',
        starTotal: 250,
        ratingCount: 52,
        vehicle: {
          type: 'bus',
          make: 'Toyota Hiace',
          colour: 'White',
          plate: 'GT 5821-22',
          seats: 14,
        },
      },
      {
        name: 'Abena Darko',
        starTotal: 93,
        ratingCount: 19,
        vehicle: {
          type: 'car',
          make: 'Hyundai Elantra',
          colour: 'Red',
          plate: 'GW 3307-23',
          seats: 4,
        },
      },
    ],
    offers: [
      {driverIndex: 1, time: [1, 6.5], landmarkId: 'main-gate', price: 12_000, bookedSeats: 2},
      {driverIndex: 0, time: [2, 8], landmarkId: 'night-market', price: 9_000, bookedSeats: 6},
      {
        driverIndex: 1,
        time: [3, 13],
        landmarkId: 'commercial-area',
        price: 12_000,
        bookedSeats: 0,
        isReturn: true,
      },
    ],
    events: [
      {
        title: 'Hall Week Concert',
        description: 'Highlife and hiplife to close the week.',
        time: [5, 19],
        venueId: 'sports-stadium',
        shuttles: [
          {
            driverIndex: 0,
            minutesBefore: 45,
            landmarkId: 'pentagon-hostel',
            price: 500,
            minSeats: 8,
            bookedSeats: 5,
          },
        ],
      },
      {
        title: 'Matriculation Ceremony',
        description: 'New students should be seated by 8:30 am.',
        time: [10, 9],
        venueId: 'great-hall',
        shuttles: [
          {
            driverIndex: 0,
            minutesBefore: 60,
            landmarkId: 'hilla-limann-hall',
            price: 500,
            minSeats: 6,
            bookedSeats: 0,
          },
        ],
      },
    ],
  },
];
