export { UnsyncedChangesScreen as default } from '@/features/unsyncedChanges/screens/UnsyncedChangesScreen';
