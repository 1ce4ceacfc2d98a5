import { screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../test';
import ReportScreen from './ReportScreen';

function renderReportScreen(response = null) {
  return renderScreen(ReportScreen, {
    params: { targetType: 'job', targetId: 'job-1' },
    routes: { 'POST /reports': response },
  });
}

async function sendReport({ reason, details }) {
  if (reason) await userEvent.press(screen.getByRole('radio', { name: reason }));
  if (details) await userEvent.paste(screen.getByLabelText('Details'), details);
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

describe('ReportScreen', () => {
  it('sends the target, the reason and the details', async () => {
    const { api } = await renderReportScreen();

    await sendReport({ reason: 'Scam or fake job', details: 'Asks for a deposit' });

    await screen.findByText('Report sent');
    expect(api.getRequests('POST /reports')[0].body).toEqual({
      targetType: 'job',
      targetId: 'job-1',
      reason: 'scam',
      details: 'Asks for a deposit',
    });
  });

  it('requires a reason', async () => {
    await renderReportScreen();

    await sendReport({});

    expect(await screen.findByText('Choose what’s wrong.')).toBeOnTheScreen();
  });

  it('requires details for the reason "other"', async () => {
    await renderReportScreen();

    await sendReport({ reason: 'Something else' });

    expect(await screen.findByText('Tell us what happened.')).toBeOnTheScreen();
  });

  it('keeps the details when the server refuses the report', async () => {
    await renderReportScreen(createErrorResponse('own_content'));

    await sendReport({ reason: 'Something else', details: 'Wrong vessel' });

    await screen.findByText('You can’t report your own content.');
    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Wrong vessel');
  });
});
