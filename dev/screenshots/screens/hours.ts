import { listRecordRoutes, listRoutes, type RoleScreens } from './specs';

export const hours: RoleScreens = {
  admin: [
    ...listRoutes('HomeTab', 'HoursTab', 'MoreTab', 'WeekSheet', 'Imports', 'Notifications'),
    ...listRecordRoutes('/time-entries?status=pending', 'TimeEntryDetail'),
    ...listRoutes('Announcements', 'AnnouncementEditor'),
    ...listRecordRoutes('/announcements', 'AnnouncementDetail'),
  ],
  staff: listRoutes('HomeTab'),
  provider: listRoutes('HomeTab', 'HoursTab', 'MoreTab', 'TimeEntryEditor', 'NotificationSettings'),
};
