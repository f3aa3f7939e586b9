export { NotificationSettingsScreen as default } from '@/components/alerts/NotificationSettingsScreen';
