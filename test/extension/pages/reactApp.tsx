import { Fragment, useState } from 'react';
import { flushSync } from 'react-dom';
import { createRoot, hydrateRoot } from 'react-dom/client';

function Reservation() {
  const [guestCount, setGuestCount] = useState(1);
  return <button onClick={() => setGuestCount(guestCount + 1)}>{guestCount}人で行く</button>;
}

/** Renders each item as a bare text node or in a `<b>`, so that React updates, moves and removes both. */
function Items({ items }) {
  return items.map(({ key, text, isBold }) => <Fragment key={key}>{isBold ? <b>{text}</b> : text}</Fragment>);
}

hydrateRoot(document.querySelector('#reservation'), <Reservation />);

const itemsRoot = createRoot(document.querySelector('#items'));
window.renderItems = items => flushSync(() => itemsRoot.render(<Items items={items} />));
