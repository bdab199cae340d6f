import type { Push } from '@/services/interfaces/push';

export class FakePush implements Push {}
