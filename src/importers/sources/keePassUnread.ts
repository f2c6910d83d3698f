import { keys } from '../sourceItem';

const SETTINGS = keys(`IconID CustomIconUUID ForegroundColor BackgroundColor QualityCheck
  LastAccessTime UsageCount LocationChanged PreviousParentGroup Enabled DataTransferObfuscation`);
const OFTEN_EMPTY = keys('ForegroundColor BackgroundColor OverrideURL Tags History');
/** Such as a number, a colour, an ID or a time. */
const WORD = '[\\w#+/:=-]*';

/** Each without its first "<", so that the search tries them only at a tag. */
const ELEMENTS = [
  `(${SETTINGS.join('|')})>${WORD}</\\1>`,
  `(?:${OFTEN_EMPTY.join('|')}) ?/>`,
  `ExpiryTime>${WORD}</ExpiryTime>\\s*<Expires>False</Expires>`,
];

/**
 * Over a third of an entry's elements say nothing that is imported. One that is written in any
 * other way than these is parsed, and then ignored.
 */
export const UNREAD_ELEMENTS = new RegExp(`<(?:${ELEMENTS.join('|')})\\s*`, 'g');
