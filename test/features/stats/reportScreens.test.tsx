import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestProperty, createTestRecords, createTestTouch } from '../../support/factories';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

const FREE_PLAN = { proUntil: null };

describe('Simulator', () => {
  it('follows a slider', async () => {
    await renderApp({ path: '/simulator' });

    await act(async () => fireEvent(screen.getByLabelText('Adjust: Yearly target'), 'valueChange', 90_000));

    expect(screen.getByLabelText('Each month: 30 contacts, 3 mandates, 1.5 sales')).toBeOnTheScreen();
  });

  it.each([
    ['Mandates that sell', '0', 'Enter 0.01% or more.'],
    ['Contacts that become mandates', '101', 'Enter 100% or less.'],
    ['Average commission', '0', 'Enter €1 or more.'],
    ['Yearly target', '', 'Fill in this field.'],
  ])('shows a field error when %s is "%s"', async (label, text, expectedError) => {
    await renderApp({ path: '/simulator' });

    await fillField(label, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('shows no result for a zero rate', async () => {
    await renderApp({ path: '/simulator' });

    await fillField('Mandates that sell', '0');

    expect(screen.getByLabelText('Each year: – contacts, – mandates, – sales')).toBeOnTheScreen();
  });

  it('shows a typed fraction as a percentage', async () => {
    await renderApp({ path: '/simulator' });

    await fillField('Mandates that sell', '0.5');
    await act(async () => fireEvent(screen.getByLabelText('Mandates that sell'), 'blur'));

    expect(screen.getByLabelText('Mandates that sell')).toHaveDisplayValue('50%');
  });

  it('shows the actual figures of this month', async () => {
    await renderApp({
      path: '/simulator',
      records: createTestRecords({ properties: [createTestProperty()] }),
    });

    expect(screen.getByLabelText('So far this month: 0 contacts, 1 mandate, 0 sales')).toBeOnTheScreen();
  });

  it('opens the Paywall instead of saving after a downgrade', async () => {
    const app = await renderApp({
      path: '/simulator',
      records: createTestRecords({ properties: [createTestProperty()] }, FREE_PLAN),
    });

    await pressControl('Save as my target');

    expect(app.getPath()).toBe('/paywall?reason=simulator');
  });
});

describe('Stats', () => {
  it('recomputes for the chosen period', async () => {
    const touches = [createTestTouch(), createTestTouch({ localDate: '2026-11-02' })];
    await renderApp({ path: '/stats', records: createTestRecords({ touches }) });

    await pressControl('4 weeks', 'tab');

    expect(screen.getByLabelText('Touch, 1')).toBeOnTheScreen();
  });

  it('summarizes the weekly chart in text', async () => {
    const touches = Array.from({ length: 6 }, () => createTestTouch());

    await renderApp({ path: '/stats', records: createTestRecords({ touches }) });

    expect(
      screen.getByText('0.5 a week on average. Your best was 6, in the week of 4 January.'),
    ).toBeOnTheScreen();
  });

  it.each([
    [4_100, 'of €8,200 to stay on target', '50% of the target for this period'],
    [12_300, '€4,100 ahead of your target', '150% of the target for this period'],
  ])('compares a commission of %i with the target', async (commissionAmount, expectedText, expectedLabel) => {
    const properties = [createTestProperty({ stage: 'sold', soldAt: '2027-01-05', commissionAmount })];

    await renderApp({ path: '/stats', records: createTestRecords({ properties }, { yearlyTarget: 36_500 }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens the Paywall instead of the lead form after a downgrade', async () => {
    const app = await renderApp({
      path: '/stats',
      records: createTestRecords({ properties: [createTestProperty()] }, FREE_PLAN),
    });

    await pressControl(/^Add a private seller/);

    expect(app.getPath()).toBe('/paywall?reason=stats');
  });

  it('replaces a chart without data with the action that fills it', async () => {
    await renderApp({ path: '/stats' });

    expect(screen.queryByText('Pipeline funnel')).toBeNull();
    expect(screen.getByRole('button', { name: /^Add a property/ })).toBeOnTheScreen();
  });
});

describe.each(['/simulator', '/stats'])('%s on the free plan', (path) => {
  it('is locked without data', async () => {
    await renderApp({ path, records: createTestRecords({}, FREE_PLAN) });

    expect(screen.getByText('Included in Pro')).toBeOnTheScreen();
  });

  it('is read-only with data', async () => {
    await renderApp({ path, records: createTestRecords({ properties: [createTestProperty()] }, FREE_PLAN) });

    expect(screen.getByText('Read-only on the free plan.')).toBeOnTheScreen();
  });
});
