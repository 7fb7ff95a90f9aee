import { type Moment, momentOf } from '@/domain/dates';

export type Clock = () => Moment;

export const deviceClock: Clock = () => momentOf(new Date());
