export interface TestLogin {
  userId: string;
  label: string;
  name: string;
  email: string;
  campusId: string;
}

function defineLogin(key: string, label: string, name: string, campusId = 'unilag'): TestLogin {
  return {userId: `dev-${key}`, label, name, email: `${key}@oyenko.example`, campusId};
}

/** Invented people. Each can also sign in with the e-mail address and the code that it receives. */
export const TEST_LOGINS = {
  student: defineLogin('student', 'Student', 'Ada Okafor'),
  staff: defineLogin('staff', 'Staff', 'Ọláolúwa Bankole'),
  guest: defineLogin('guest', 'Guest', 'Chidi Eze'),
  driver: defineLogin('driver', 'Driver', 'Tunde Adeyemi'),
  applicant: defineLogin('applicant', 'Pending driver', 'Musa Ibrahim'),
  admin: defineLogin('admin', 'Admin', 'Funke Alabi'),
  ghana: defineLogin('ghana', 'Ghana student', 'Akosua Yɛboah', 'ug-legon'),
  ghanaDriver: defineLogin('ghana-driver', 'Ghana driver', 'Kwame Mensah', 'ug-legon'),
};
