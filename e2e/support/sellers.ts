import {
  createLeadMutation,
  createPropertyMutation,
  createSaleMutation,
} from '../../server/test/support/mutationFactories';

/** Sends the mutation without its fixed test date, and returns the id of its record. */
async function pushMutation(agent, { type, input }) {
  await agent.pushMutations([{ type, input }]);
  return input.id;
}

/** Creates a property that defaults to Rue Duguesclin, at the agreement stage and without a seller. */
export function createProperty(agent, fields) {
  return pushMutation(agent, createPropertyMutation(fields));
}

export function markPropertySold(agent, id, soldAt) {
  return pushMutation(agent, createSaleMutation({ id, soldAt }));
}

/** Creates a lead and its contact, who defaults to Bernard Faure. */
export async function createLead(agent, fields, contactFields) {
  const contactId = await agent.createContact({
    name: 'Bernard Faure',
    segment: 'prospect',
    remindersPaused: true,
    ...contactFields,
  });
  return pushMutation(agent, createLeadMutation({ contactId, ...fields }));
}

/** Returns the due dates that the server holds for the tasks of one kind, earliest first. */
export async function getTaskDueDates(agent, kind) {
  const tasks = await agent.getRecords('tasks');
  return tasks
    .filter((task) => task.kind === kind)
    .map((task) => task.dueAt)
    .sort();
}
