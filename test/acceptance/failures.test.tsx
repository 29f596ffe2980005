import { screen } from '@testing-library/react-native';

import { CALIBRATION, createRifle } from '../fakes/records';
import { fillFields, getCardRow, openRifleForm, pressControl, renderApp } from '../renderApp';

const SEED = { rifles: [createRifle()] };
const runSql = (sql) => (services) => services.databaseFile.database.execAsync(sql);

describe('a database', () => {
  test('that failed to open opens on a retry', async () => {
    const { databaseFile } = await renderApp(SEED, (services) => {
      services.databaseFile.database.onStatement = () => {
        throw new Error('disk I/O error');
      };
    });
    expect(screen.getByText('Your rifles could not be opened')).toBeOnTheScreen();

    databaseFile.database.onStatement = () => {};
    await pressControl('Try again');

    expect(getCardRow(100)).toBeOnTheScreen();
  });

  test('from a newer version asks for an update', async () => {
    await renderApp(SEED, runSql('PRAGMA user_version = 99'));
    expect(screen.getByText('Update Range Card')).toBeOnTheScreen();
  });

  test('with an invalid record is archived whole when the user starts afresh', async () => {
    const { databaseFile } = await renderApp(SEED, runSql("UPDATE rifles SET record = '{}'"));
    await pressControl('Start afresh');
    await pressControl('Start empty');

    expect(screen.getByText('Add a rifle to build your card')).toBeOnTheScreen();
    expect(await databaseFile.archived[0].getAllAsync('SELECT record FROM rifles')).toEqual([
      { record: '{}' },
    ]);
  });

  test('that fails still hides the splash screen', async () => {
    const hideSplashScreen = jest.fn();
    await renderApp(SEED, async (services) => {
      services.system.hideSplashScreen = hideSplashScreen;
      await runSql('PRAGMA user_version = 99')(services);
    });
    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

test('a screen that throws offers a way back to the intact draft', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ ...SEED, settings: { calibration: CALIBRATION } }, ({ system }) => {
    system.getScreenMetrics = () => {
      throw new Error('Simulated failure');
    };
  });
  await openRifleForm();
  await fillFields({ Name: 'Draft name' });

  await pressControl('Measure');
  await pressControl('Go back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft name');
  consoleError.mockRestore();
});
