import type {UserTarget} from '@domain/callables/admin';

export type ReviewQueue = 'ids' | 'drivers';

declare module '@/shared/navigation/routes' {
  interface AppRoutes {
    AdminVerification: {campusId: string; queue: ReviewQueue};
    AdminUsers: {campusId: string};
    AdminUser: UserTarget;
    AdminCampus: {campusId: string};
    /** `campusId` is a campus that the admin already administers. */
    AdminNewCampus: {campusId: string};
    AdminFares: {campusId: string};
    AdminLandmarks: {campusId: string};
    /** Without `landmarkId`, it adds a landmark. */
    AdminLandmark: {campusId: string; landmarkId?: string};
    AdminAuditLog: {campusId: string};
  }
}
