export const CONTACT_PAGE_STYLES = `
:root { --header: #1C3547; --contour: #35566C; --warning: #764A00; --warning-soft: #F9EDCF; }
@media (prefers-color-scheme: dark) {
  :root { --header: #172834; --contour: #2A4556; --warning: #F1C775; --warning-soft: #342A14; }
}
.banner { position: relative; isolation: isolate; overflow: hidden; margin: -1rem -1rem 1rem; padding: 1.5rem 1rem 1.25rem;
  color: #F7F5EF; background: var(--header); }
@media (min-width: 38rem) { .banner { margin: 1rem 0; padding: 1.5rem; border-radius: 14px; } }
.banner svg { position: absolute; z-index: -1; top: 0; right: 0; width: 20rem; fill: none; stroke: var(--contour); }
.banner h1 { margin: .75rem 0 .5rem; }
.banner h1:lang(ka) { font-size: 1.35rem; line-height: 1.35; }
.banner p { margin: 0; color: #DCE5EA; }
.badge { display: inline-block; padding: .125rem .625rem; font-size: .9375rem; font-weight: 600; color: #FFFFFF;
  background: #35566C; border-radius: 4px; }
.badge.alert { background: #C2261F; }
.badge.safe { background: #1B6340; }
.card p { margin: .25rem 0; }
.card .button { margin-top: .75rem; }
.card .headline { font-size: 1.25rem; font-weight: 600; line-height: 1.3; }
.card h2 { margin: 0; font-size: .9375rem; color: var(--muted); }
.figures { font-variant-numeric: tabular-nums; }
.facts { margin: .75rem 0 -.5rem; font-size: .9375rem; }
.facts div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 1rem; padding: .5rem 0; }
.facts div + div { border-top: 1px solid var(--rule); }
.facts dt { color: var(--muted); }
.facts dd { margin: 0; }
.notice { padding: .75rem 1rem; color: var(--warning); background: var(--warning-soft); border-radius: 8px; }
.steps-title { margin-top: 1.75rem; font-size: 1.3rem; }
.steps { margin: 0; padding: 0; list-style: none; counter-reset: step; }
.steps li { position: relative; padding: .5rem 0 1rem 2.75rem; counter-increment: step; }
.steps li::before { content: counter(step); position: absolute; top: .3rem; left: 0; width: 2rem; line-height: 2rem;
  font-weight: 600; text-align: center; color: var(--on-primary); background: var(--primary); border-radius: 50%; }
.steps li:not(:last-child)::after { content: ''; position: absolute; top: 2.6rem; bottom: 0; left: 1rem;
  border-left: 1px solid var(--rule); }
.steps h3 { margin: 0; font-size: 1.0625rem; }
.steps p { margin: .25rem 0 0; }
.steps .button { margin-top: .75rem; padding-inline: .5rem; }
footer { margin-top: 1.5rem; padding-top: .5rem; border-top: 1px solid var(--rule); }
footer p { margin: .5rem 0; }
footer a { display: inline-block; margin-right: 1.25rem; padding: .8rem 0; }
footer a[aria-current='true'] { font-weight: 600; color: var(--text); text-decoration: none; }
`;
