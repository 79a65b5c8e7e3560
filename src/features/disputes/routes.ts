import type {DisputeTarget} from '@domain/callables/disputes';

declare module '@/shared/navigation/routes' {
  interface AppRoutes {
    AdminDispute: DisputeTarget;
    /** `names` maps each sender's uid to a name. */
    AdminDisputeChat: DisputeTarget & {payerId: string; names: Record<string, string>};
  }
}
