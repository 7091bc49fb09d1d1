// DOM events on a text node, by which the content script informs the script in the page's main world.

/** `detail` is the text that the node held. */
export const TEXT_EMPTIED_EVENT = 'soegana-text-emptied';
export const TEXT_RELEASED_EVENT = 'soegana-text-released';
