/**
 * What an emptied text node reads as: a deprecated format character that pages do not use. It is
 * invisible, but not blank to `trim()`. Returning the node's text instead would make a script that
 * visits every text node read that text twice, there and in the wrapper.
 */
export const PLACEHOLDER = '\u206f';
