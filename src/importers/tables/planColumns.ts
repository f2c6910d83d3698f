import type { TFunction } from 'i18next';

import { columnKey } from './columnNames';
import { keyOfRole, usesNamedBy, type ColumnUse } from './columnUses';
import type { CellReader, Column } from './rowItem';
import { looksLikeSecret, wouldExpose } from './secretLooks';
import { cellsIn } from './table';
import { namesOf, neutralLabel, sampleOf, type TablePlan } from './tablePlan';
import { isMostlySecrets } from './titleColumn';
import { isRole, type Role } from '../../vault/model/roles';
import { isRoleKey } from '../roles';
import type { SourceItem } from '../sourceItem';

/** These often look like passwords, and are of no use without their role. */
const ODD_NAMES: Role[] = ['username', 'account', 'wifiName'];

/** How the cells of each column are read. */
export function columnsOf(plan: TablePlan, t: TFunction): Column[] {
  const names = namesOf(plan);
  const named = usesNamedBy(names);
  const sample = sampleOf(plan);

  return plan.uses.map((use, index) => {
    const name = names[index] ?? '';
    return {
      key: keyOf(use, columnKey(name), use === named[index]),
      label: name || (isRole(use) ? t(`roles.${use}`) : neutralLabel(t, index)),
      use: readerOf(use, cellsIn(sample, index)),
    };
  });
}

/** A key gives a field its role, so a name's own key counts only where the use agrees with it. */
function keyOf(use: ColumnUse, ownKey: string, isAsNamed: boolean): string {
  if (isAsNamed) return ownKey;
  if (isRole(use)) return keyOfRole(use);
  return isRoleKey(ownKey) ? '' : ownKey;
}

function readerOf(use: ColumnUse, cells: string[]): Column['use'] {
  switch (use) {
    case 'title':
      return inPlainSight(cells, setTitle);
    case 'tags':
      return inPlainSight(cells, addTags);
    case 'note':
    case 'type':
    case 'favorite':
      return use;
    case 'hidden':
    case 'leftOut':
      return 'field';
    default:
      return fieldReader(use);
  }
}

/**
 * A stray secret becomes a hidden field instead. No guess shows a column that is full of what looks
 * like secrets, so there the user has asked for it, as for a list of room numbers.
 */
function inPlainSight(cells: string[], show: (item: SourceItem, text: string) => void): CellReader {
  const isAskedFor = isMostlySecrets(cells);
  return (item, cell) => {
    if (isAskedFor || !looksLikeSecret(cell.value)) show(item, cell.value);
    else item.fields.push(cell);
  };
}

function setTitle(item: SourceItem, title: string): void {
  item.title = title;
}

/** Each level of a folder such as "Money/Tax" is a tag. */
function addTags(item: SourceItem, tags: string): void {
  item.tags = [item.tags ?? '', ...tags.split(/[/\\]/)].join('\n');
}

function fieldReader(role: Role): CellReader {
  return ({ fields }, cell) => {
    if (!wouldExpose(role, cell.value)) fields.push(cell);
    else if (ODD_NAMES.includes(role)) fields.push({ ...cell, isConcealed: true });
    else fields.push({ ...cell, key: '' });
  };
}
