export {};

declare module '@/shared/navigation/routes' {
  interface AppRoutes {
    DriverRatings: undefined;
  }
}
