export const driverStrings = {
  mode: {
    driver: 'Driver mode',
    student: 'Student mode',
    staff: 'Staff mode',
    guest: 'Guest mode',
    switchTo: 'Switch to {{mode}}',
    switching: 'Switching…',
    failed: 'We couldn’t switch mode',
  },
};
