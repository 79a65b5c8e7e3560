export {};

declare module '@/shared/navigation/routes' {
  interface AppRoutes {
    OpenHolds: undefined;
    Transactions: undefined;
    Withdraw: undefined;
  }
}
