import rubyCss from '../entrypoints/ruby.css?inline';

let rubySheet: CSSStyleSheet | undefined;

/** The manifest's style sheet does not reach into shadow trees. An adopted one leaves their markup alone. */
export function adoptRubyStyles(root: ShadowRoot): void {
  if (rubySheet === undefined) {
    rubySheet = new CSSStyleSheet();
    rubySheet.replaceSync(rubyCss);
  }
  if (!root.adoptedStyleSheets.includes(rubySheet)) {
    root.adoptedStyleSheets.push(rubySheet);
  }
}
