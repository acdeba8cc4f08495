export type LiveRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
  Announcements: undefined;
  AnnouncementDetail: { id: string };
  AnnouncementEditor: { id: string } | undefined;
  AuditLog: undefined;
  AuditLogDetail: { id: string };
  Privacy: undefined;
  PersonalData: undefined;
  DeletionRequests: undefined;
};
