import { screen } from '@testing-library/react-native';

import { serializeBackup } from '../../src/domain/backup/backupFile';
import { METRIC } from '../createCard';
import { failAllWrites } from '../createTestServices';
import { createHandloadSeed, createRifle, createUserData } from '../fakes/records';
import {
  chooseOption,
  openSetting,
  pressControl,
  readStoredData,
  readStoredRifle,
  renderApp,
} from '../renderApp';

describe('printing', () => {
  test('sends a stock card on Letter paper by default', async () => {
    const { printer } = await renderApp({ rifles: [createRifle()] });
    await pressControl('Print');
    await pressControl('Print');
    expect(printer.printed).toMatchObject([
      { widthPt: 612, html: expect.stringContaining('class="stock"') },
    ]);
  });

  test('shares a metric full page on A4', async () => {
    const { printer } = await renderApp({ rifles: [createRifle()], settings: METRIC });
    await pressControl('Print');
    await chooseOption(/^Full page/);
    await pressControl('Share PDF');
    expect(printer.shared).toMatchObject([
      {
        widthPt: 595,
        fileName: 'range-card-Tikka-T3x-2026-11-09.pdf',
        html: expect.stringContaining('Confirmed'),
      },
    ]);
  });

  test('reports a failure', async () => {
    await renderApp(
      { rifles: [createRifle()] },
      ({ printer }) => (printer.print = () => Promise.reject(new Error('No print service'))),
    );
    await pressControl('Print');
    await pressControl('Print');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be printed/);
  });
});

describe('a backup', () => {
  const createBackupText = (seed) => serializeBackup(createUserData(seed), new Date());

  async function pickBackup(phoneSeed, text) {
    const services = await renderApp(phoneSeed, ({ files }) => (files.textToPick = text));
    await openSetting('Back up and restore');
    await pressControl('Restore from a file');
    return services;
  }

  test('is shared as a dated JSON file', async () => {
    const { files } = await renderApp(createHandloadSeed());
    await openSetting('Back up and restore');
    await pressControl('Save a backup');
    expect(files.shared[0].fileName).toBe('range-card-backup-2026-11-09.json');
    expect(JSON.parse(files.shared[0].text)).toMatchObject(createHandloadSeed());
  });

  test('says what it will add before anything is written', async () => {
    const services = await pickBackup(
      undefined,
      createBackupText({ ...createHandloadSeed(), settings: METRIC }),
    );
    for (const text of [
      'Adds 1 rifle: “Tikka T3x”.',
      'Adds 1 load: “.308 handload”.',
      'Switches to metres.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect((await readStoredData(services)).rifles).toEqual([]);
  });

  test('has nothing to add the second time', async () => {
    await pickBackup(undefined, createBackupText(createHandloadSeed()));
    await pressControl('Restore');
    await pressControl('Restore from a file');
    expect(screen.getByText(/already on this phone/)).toBeOnTheScreen();
  });

  test.each([
    ['Keep the phone’s', 100],
    ['Use the backup’s', 200],
  ])('with other values follows the choice “%s”', async (choice, expectedZeroYd) => {
    const services = await pickBackup(
      { rifles: [createRifle()] },
      createBackupText({ rifles: [createRifle({ zeroRangeYd: 200 })] }),
    );
    await chooseOption(choice);
    await pressControl('Restore');
    expect((await readStoredRifle(services)).zeroRangeYd).toBe(expectedZeroYd);
  });

  test('over 2 MB is refused', async () => {
    await pickBackup(undefined, createBackupText(createHandloadSeed()).padEnd(2 * 1024 * 1024 + 1));
    expect(screen.getByRole('alert')).toHaveTextContent(/over 2 MB/);
  });

  test('with an invalid value names the rifle and changes nothing', async () => {
    const services = await pickBackup(
      undefined,
      createBackupText({
        rifles: [createRifle(), createRifle({ id: 'b', name: 'Bad', sightHeightIn: 9 })],
      }),
    );
    expect(screen.getByRole('alert')).toHaveTextContent(
      'In rifle “Bad”, “sightHeightIn” must be a number from 0.5 to 4.',
    );
    expect((await readStoredData(services)).rifles).toEqual([]);
  });

  test('reports a failed write', async () => {
    const services = await pickBackup(undefined, createBackupText(createHandloadSeed()));
    await failAllWrites(services);
    await pressControl('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  });
});
