/* Important declarations keep the page's own `*`, `ruby` and `rt` rules off these elements. */
soegana-text,
soegana-text > ruby,
soegana-text > ruby > rt,
soegana-text > ruby > rt::before {
  all: unset !important;
}

/* Pointer events keep the page's own element as their target. */
soegana-text {
  pointer-events: none !important;
}

soegana-text > ruby {
  display: ruby !important;
  ruby-align: center !important;
}

soegana-text > ruby > rt {
  display: ruby-text !important;
  font-size: 50% !important;
  font-weight: normal !important;
  letter-spacing: 0 !important;
  line-height: 1 !important;
  text-emphasis: none !important;
  text-indent: 0 !important;
  white-space: nowrap !important;
}

/* Generated content is absent from `textContent`, selections, copied text and find in page. */
soegana-text > ruby > rt::before {
  content: attr(data-reading) !important;
}
