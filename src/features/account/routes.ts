export {};

declare module '@/shared/navigation/routes' {
  interface AppRoutes {
    CampusId: undefined;
    Help: undefined;
    About: undefined;
    DeleteAccount: undefined;
  }
}
