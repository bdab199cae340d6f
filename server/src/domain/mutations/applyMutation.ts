import type { Records } from '../recordSet.ts';
import { createBuyer, deleteBuyer, setMatchDismissed, updateBuyer } from './buyerMutations.ts';
import { createContact, deleteContact, snoozeContact, updateContact } from './contactMutations.ts';
import { closeLead, convertLead, createLead, deleteLead, updateLead } from './leadMutations.ts';
import {
  changePropertyStage,
  completeFollowUp,
  createProperty,
  deleteProperty,
  markPropertySold,
  snoozeProperty,
  updateProperty,
} from './propertyMutations.ts';
import { acceptChanges, type MutationResult } from './result.ts';
import { completeTask, skipTask, snoozeTask } from './taskMutations.ts';
import { createTouch, deleteTouch, updateTouch } from './touchMutations.ts';
import type { Mutation, MutationType } from './types.ts';

function updateProfile(records: Records, { input }: Mutation<'profile.update'>): MutationResult {
  return acceptChanges([{ kind: 'profile', profile: { ...records.profile, ...input.changes } }]);
}

type MutationHandler<T extends MutationType> = (records: Records, mutation: Mutation<T>) => MutationResult;

const HANDLERS: { [T in MutationType]: MutationHandler<T> } = {
  'profile.update': updateProfile,
  'contact.create': createContact,
  'contact.update': updateContact,
  'contact.snooze': snoozeContact,
  'contact.delete': deleteContact,
  'touch.create': createTouch,
  'touch.update': updateTouch,
  'touch.delete': deleteTouch,
  'property.create': createProperty,
  'property.update': updateProperty,
  'property.changeStage': changePropertyStage,
  'property.markSold': markPropertySold,
  'property.snooze': snoozeProperty,
  'property.completeFollowUp': completeFollowUp,
  'property.delete': deleteProperty,
  'lead.create': createLead,
  'lead.update': updateLead,
  'lead.convert': convertLead,
  'lead.close': closeLead,
  'lead.delete': deleteLead,
  'task.complete': completeTask,
  'task.snooze': snoozeTask,
  'task.skip': skipTask,
  'buyer.create': createBuyer,
  'buyer.update': updateBuyer,
  'buyer.delete': deleteBuyer,
  'match.setDismissed': setMatchDismissed,
};

/** Returns the changes that `mutation` makes, or a rejection. It runs on the phone and on the server, and modifies nothing. */
export function applyMutation<T extends MutationType>(
  records: Records,
  mutation: Mutation<T>,
): MutationResult {
  const handleMutation: MutationHandler<T> = HANDLERS[mutation.type];
  return handleMutation(records, mutation);
}
