/* Important declarations keep the page's own `*`, `ruby` and `rt` rules off these elements. */
soegana-text,
soegana-text > ruby,
soegana-text > ruby > rt,
soegana-text > ruby > rt::before {
  all: revert !important;
}

/* Chromium reserves no space for ruby above the first line of a section, so a tight line needs it here. */
br + soegana-separator {
  all: revert !important;
  display: block !important;
  block-size: max(0px, 1.625em - 1lh) !important;
}

/* Pointer events keep the page's own element as their target. */
soegana-text {
  pointer-events: none !important;
}

soegana-text > ruby {
  ruby-align: center !important;
}

soegana-text > ruby > rt {
  font-size: 50% !important;
  font-weight: normal !important;
  letter-spacing: 0 !important;
  line-height: 1 !important;
  text-combine-upright: none !important;
  text-emphasis: none !important;
  text-indent: 0 !important;
  white-space: nowrap !important;
}

/* Generated content is absent from `textContent`, selections, copied text and find in page. */
soegana-text > ruby > rt::before {
  content: attr(data-reading) !important;
}

/*
 * Chromium lays out a whole document again when it gets its first ruby or emphasis mark. This mark
 * applies to no text, but it is present for the page's own first layout and so avoids the second.
 */
:where(:root:lang(ja)) {
  text-emphasis-style: dot;
}

/* Important, because a page's `all: unset` reset would otherwise make its text inherit the mark. */
:where(:root:lang(ja) > *),
:where(:root:lang(ja))::before,
:where(:root:lang(ja))::after {
  text-emphasis-style: none !important;
}
