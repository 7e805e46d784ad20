import openapi from '../../../server/openapi.json';
import { siteTypeField } from './fields';
import { LIMITS } from './limits';

const { schemas } = openapi.components;
const { nameMaxLength } = LIMITS;
const settings = schemas.SettingsChange.properties;
const contactNumber =
  schemas.NumbersRequest.properties.numbers.items.properties;
const zone = schemas.ZonesRequest.properties.zones.items.properties;

const NAME_LIMITS = { minLength: 1, maxLength: nameMaxLength };
const DELAY_LIMITS = { minimum: 0, maximum: LIMITS.maxDelaySec };

it.each([
  ['a panel name', schemas.PairRequest.properties.name, NAME_LIMITS],
  ['a changed panel name', settings.name, NAME_LIMITS],
  ['a zone name', zone.name, NAME_LIMITS],
  [
    'a display name',
    schemas.AccountRequest.properties.displayName,
    NAME_LIMITS,
  ],
  ['a label', contactNumber.label, { minLength: 0, maxLength: nameMaxLength }],
  [
    'an email address',
    schemas.CodeRequest.properties.email,
    { maxLength: LIMITS.emailMaxLength },
  ],
  ['the exit delay', settings.exitDelaySec, DELAY_LIMITS],
  ['the entry delay', settings.entryDelaySec, DELAY_LIMITS],
  ['a slot', contactNumber.slot, { minimum: 1, maximum: LIMITS.slotCount }],
  ['a zone', zone.zone, { minimum: 1, maximum: LIMITS.maxZone }],
  [
    'the schedule',
    schemas.SchedulesRequest.properties.schedules,
    { maxItems: LIMITS.maxScheduleCount },
  ],
  ['the site type', schemas.SiteType, { enum: siteTypeField.options }],
])('has the same limits for %s as openapi.json', (_title, schema, expected) => {
  expect(schema).toMatchObject(expected);
});
