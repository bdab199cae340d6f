import type { Push } from '../interfaces/push';

export const devicePush: Push = {};
