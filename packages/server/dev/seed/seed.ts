// Sets the clock back and replays several days of use through the HTTP API and
// the simulated panels, ending at the present.
import { Temporal } from 'temporal-polyfill';
import type { DevEnvironment } from '../environment.js';
import {
  CABIN_PANEL,
  DEMO_MEMBER,
  DEMO_OWNER,
  HOME_PANEL,
  MEMBER_NUMBER,
  OWNER_NUMBER,
  SHOP_PANEL,
  STUDIO_PANEL,
  UNPAIRED_PANEL,
} from './demo-data.js';
import { DemoUser, type PairedPanel } from './demo-user.js';

const HISTORY_DAY_COUNT = 4;
const FINAL_OUTAGE_MS = 160 * 60_000;
/** Frequent enough for supervision to poll a panel and then mark it unknown. */
const FINAL_OUTAGE_SWEEP_COUNT = 16;

interface Scenario {
  owner: DemoUser;
  member: DemoUser;
  home: PairedPanel;
  shop: PairedPanel;
  cabin: PairedPanel;
  studio: PairedPanel;
}

/** Actions by local time, in chronological order. */
type Timeline = Record<string, () => unknown>;

function getTimeDaysAgo(dayCount: number, plainTime: string): number {
  return Temporal.Now.plainDateISO()
    .subtract({ days: dayCount })
    .toZonedDateTime({ timeZone: Temporal.Now.timeZoneId(), plainTime })
    .epochMilliseconds;
}

async function advanceTimeTo(
  { clock, driver }: DevEnvironment,
  time: number,
  maxSweepCount = 1
): Promise<void> {
  const seconds = (time - clock.getTime().getTime()) / 1000;
  await driver.advanceTime(Math.max(0, seconds), maxSweepCount);
}

async function createScenario(environment: DevEnvironment): Promise<Scenario> {
  const owner = new DemoUser(environment, DEMO_OWNER);
  const member = new DemoUser(environment, DEMO_MEMBER);
  for (const user of [owner, member]) {
    await user.signIn();
    // Left by an interrupted seed, or by a deleted state file.
    await user.deleteOwnedPanels();
  }

  const timezone = Temporal.Now.timeZoneId();
  const home = await owner.addPanel(HOME_PANEL, timezone);
  const shop = await owner.addPanel(SHOP_PANEL, timezone);
  const cabin = await owner.addPanel(CABIN_PANEL, timezone);
  const studio = await member.addPanel(STUDIO_PANEL, timezone);
  await owner.sharePanel(home, member);
  await owner.sharePanel(shop, member);
  await member.sharePanel(studio, owner);
  return { owner, member, home, shop, cabin, studio };
}

/** Returns one timeline for each of the last HISTORY_DAY_COUNT days, oldest first. */
function createTimelines(scenario: Scenario): Timeline[] {
  const { owner, member, home, shop, cabin, studio } = scenario;
  return [
    {
      '08:10': () => owner.sendArmCommand(home, 'arm'),
      '09:25': () => owner.sendArmCommand(cabin, 'arm'),
      '17:48': () => home.device.presentRfidTag(),
      '19:05': () => member.sendArmCommand(studio, 'arm'),
      '22:40': () => home.device.useKeypad('arm', home.password),
    },
    {
      '02:14': () => shop.device.tripSensor(3),
      '02:19': () => owner.sendArmCommand(shop, 'disarm'),
      '02:51': () => owner.sendArmCommand(shop, 'arm'),
      '06:55': () => home.device.useKeypad('disarm', home.password),
      '09:02': () => studio.device.receiveCall(MEMBER_NUMBER, 'disarm'),
      '22:15': () => member.sendArmCommand(home, 'arm'),
    },
    {
      '07:04': () => member.sendArmCommand(home, 'disarm'),
      '13:32': () => cabin.device.setPowerSource('backup'),
      '14:17': () => cabin.device.setPowerSource('mains'),
      '18:44': () => studio.device.useKeypad('arm', studio.password),
      '23:08': () => home.device.receiveCall(OWNER_NUMBER, 'arm'),
    },
    {
      '06:58': () => home.device.presentRfidTag(),
      '11:20': () => owner.sendArmCommand(cabin, 'disarm'),
      '12:36': () => member.sendArmCommand(home, 'arm'),
      '16:12': () => home.device.useKeypad('disarm', home.password),
      '21:41': () => owner.sendArmCommand(home, 'arm'),
    },
  ];
}

export async function seedDemoData(environment: DevEnvironment): Promise<void> {
  const { clock, simulator, inbox } = environment;
  clock.offsetMs = getTimeDaysAgo(HISTORY_DAY_COUNT, '07:00') - Date.now();
  const scenario = await createScenario(environment);

  for (const [index, timeline] of createTimelines(scenario).entries()) {
    for (const [plainTime, runAction] of Object.entries(timeline)) {
      const time = getTimeDaysAgo(HISTORY_DAY_COUNT - index, plainTime);
      await advanceTimeTo(environment, time);
      await runAction();
    }
  }
  await scenario.owner.signOut();
  await scenario.member.signOut();

  await advanceTimeTo(environment, Date.now() - FINAL_OUTAGE_MS);
  scenario.shop.device.setPowerSource('backup');
  simulator.relay.setMode(STUDIO_PANEL.simNumber, 'silent');
  await advanceTimeTo(environment, Date.now(), FINAL_OUTAGE_SWEEP_COUNT);
  clock.offsetMs = 0;

  simulator.addPanel(UNPAIRED_PANEL);
  inbox.clearEmails();
}
