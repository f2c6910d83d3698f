import { isNetworkKey, isRoleKey } from './roles';
import { sourceField, type SourceField } from './sourceItem';
import type { TemplateName } from '../vault/model/templates';
import { parseDate } from '../vault/values/dates';

const DOCUMENTS_WITH_ONE_NAME: TemplateName[] = ['idDocument', 'idCard', 'drivingLicence'];
const NAME_PARTS = ['firstname', 'givenname', 'middlename', 'lastname', 'surname'];

/** Makes the template fields that a source gives only in parts, or in another place. */
export function completeTemplate(fields: SourceField[], template: TemplateName): SourceField[] {
  if (template === 'card') return withJoinedExpiry(fields);
  if (DOCUMENTS_WITH_ONE_NAME.includes(template)) return withFullName(fields);
  if (template === 'wifi') return withRouterAsNetwork(fields);
  return fields;
}

function withJoinedExpiry(fields: SourceField[]): SourceField[] {
  const month = fields.find((field) => /^exp(?:iry|iration)?month$/.test(field.key));
  const year = fields.find((field) => /^exp(?:iry|iration)?year$/.test(field.key));
  const expiry = month && year && parseDate(`${month.value}/${year.value}`);
  if (!expiry) return fields;
  const others = fields.filter((field) => field !== month && field !== year);
  return [sourceField('Expiry', expiry), ...others];
}

/** The parts stay too, because a full name does not show where the surname begins. */
function withFullName(fields: SourceField[]): SourceField[] {
  if (fields.some((field) => isRoleKey(field.key, 'fullName'))) return fields;
  const parts = NAME_PARTS.flatMap((key) => fields.find((field) => field.key === key)?.value ?? []);
  return parts.length === 0 ? fields : [...fields, sourceField('Full name', parts.join(' '))];
}

/**
 * A router item has the router's own name and password beside the network's. They stand in only
 * when nothing is said of the network, so that an open network's QR code holds no admin password.
 */
function withRouterAsNetwork(fields: SourceField[]): SourceField[] {
  if (fields.some((field) => isNetworkKey(field.key))) return fields;
  return fields.map((field) => {
    if (field.key === 'basestationname') return { ...field, key: 'routerasnetwork' };
    if (field.key === 'basestationpassword') return { ...field, key: 'routeraspassword' };
    return field;
  });
}
