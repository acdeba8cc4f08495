import { UnreadAnnouncementsCard } from '../../components/announcements/UnreadAnnouncementsCard';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { usePush } from '../../hooks/notifications/usePush';
import { useOfflinePrefetch } from '../../offline/useOfflinePrefetch';
import { AnnouncementDetailScreen } from '../../screens/announcements/AnnouncementDetailScreen';
import { AnnouncementEditorScreen } from '../../screens/announcements/AnnouncementEditorScreen';
import { AnnouncementsScreen } from '../../screens/announcements/AnnouncementsScreen';
import { AuditLogDetailScreen } from '../../screens/audit/AuditLogDetailScreen';
import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { Domain } from '../domain';

export const live: Domain = {
  screens: {
    Notifications: NotificationsScreen,
    NotificationSettings: NotificationSettingsScreen,
    Announcements: AnnouncementsScreen,
    AnnouncementDetail: AnnouncementDetailScreen,
    AnnouncementEditor: AnnouncementEditorScreen,
    AuditLog: AuditLogScreen,
    AuditLogDetail: AuditLogDetailScreen,
  },
  homeCards: {
    admin: [UnreadAnnouncementsCard],
    staff: [UnreadAnnouncementsCard],
    provider: [UnreadAnnouncementsCard],
  },
  homeHeaderActions: [NotificationBell],
  sessionHooks: [usePush, useOfflinePrefetch],
};
