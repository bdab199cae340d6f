import { addDays, type CalendarDate, type Timestamp } from '../../src/domain/dates.ts';
import { applyMutation } from '../../src/domain/mutations/applyMutation.ts';
import type { MutationRequest } from '../../src/domain/mutations/types.ts';
import type { Profile } from '../../src/domain/records.ts';
import {
  createRecords,
  filterByField,
  RecordsDraft,
  type Change,
  type Records,
} from '../../src/domain/recordSet.ts';
import { getDateInTimeZone } from '../../src/modules/profile/service.ts';
import { SeededRandom } from './SeededRandom.ts';

const WORKDAY_MINUTES = 9 * 60;

/** Builds one account's records by applying backdated mutations through the domain. */
export class AccountBuilder {
  readonly today: CalendarDate;
  readonly random: SeededRandom;
  readonly changes: Change[] = [];
  private readonly now: Timestamp;
  private readonly draft: RecordsDraft;

  constructor(profile: Profile, now: Timestamp) {
    this.now = now;
    this.today = getDateInTimeZone(now, profile.timeZone);
    this.random = new SeededRandom(profile.referralCode);
    this.draft = new RecordsDraft(createRecords(profile));
  }

  get records(): Records {
    return this.draft.records;
  }

  getDate(daysAgo: number): CalendarDate {
    return addDays(this.today, -daysAgo);
  }

  /** Returns a time in that day's working hours, in the machine's time zone, and never in the future. */
  generateTimestamp(daysAgo: number): Timestamp {
    const time = new Date(`${this.getDate(daysAgo)}T09:00`);
    time.setMinutes(this.random.generateInteger(0, WORKDAY_MINUTES));
    const timestamp = time.toISOString();
    return timestamp < this.now ? timestamp : this.now;
  }

  getContactId(name: string): string {
    const [contact] = filterByField(this.records.contacts, 'name', name);
    if (!contact) throw new Error(`seed contact not found: name=${name}`);
    return contact.id;
  }

  getPropertyId(title: string): string {
    const [property] = filterByField(this.records.properties, 'title', title);
    if (!property) throw new Error(`seed property not found: title=${title}`);
    return property.id;
  }

  applyRequest(daysAgo: number, request: MutationRequest): void {
    const result = applyMutation(this.records, {
      ...request,
      id: this.random.generateId(),
      occurredAt: this.generateTimestamp(daysAgo),
      localDate: this.getDate(daysAgo),
    });
    if (!result.ok) throw new Error(`seed mutation rejected: type=${request.type}, code=${result.code}`);
    this.draft.applyChanges(result.changes);
    this.changes.push(...result.changes);
  }
}
