import { CONTACT_PAGE_STYLES } from './contact-page/styles';

export const PAGE_STYLES = `
:root { color-scheme: light dark; --background: #F5F3ED; --surface: #FFFEFB; --text: #17232B; --muted: #4F5E68;
  --rule: #D8D5CB; --primary: #1F4E6B; --on-primary: #FFFFFF; --danger: #C2261F; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0F171D; --surface: #18232B; --text: #ECEFEE; --muted: #A5B3BC;
    --rule: #2C3A44; --primary: #9CC9E4; --on-primary: #0C1E2A; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 1.0625rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere; }
main { max-width: 36rem; margin: 0 auto; padding: 1rem 1rem 3rem; }
h1 { font-size: 1.6rem; line-height: 1.25; }
h2 { font-size: 1.15rem; margin: 0 0 .5rem; }
a { color: var(--primary); }
section { margin: 1rem 0; padding: 1rem; background: var(--surface); border: 1px solid var(--rule); border-radius: 8px; }
label { display: block; font-weight: 600; }
input { width: 100%; min-height: 48px; margin: .25rem 0 .75rem; padding: 0 .75rem; font: inherit; color: inherit;
  background: var(--surface); border: 1px solid var(--muted); border-radius: 8px; }
button, .button { display: block; width: 100%; min-height: 48px; padding: .75rem 1rem; font: inherit; font-weight: 600;
  text-align: center; text-decoration: none; color: var(--on-primary); background: var(--primary);
  border: 1px solid transparent; border-radius: 8px; cursor: pointer; }
.secondary { color: var(--primary); background: transparent; border-color: var(--muted); }
.danger { color: #FFFFFF; background: var(--danger); }
.muted { color: var(--muted); font-size: .9375rem; }
article h2 { margin-top: 2rem; font-size: 1.3rem; line-height: 1.3; }
article dl { padding: 0 1rem; background: var(--surface); border: 1px solid var(--rule); border-radius: 8px; }
article dt { padding-top: .75rem; font-weight: 600; }
article dd { margin: .125rem 0 .75rem; color: var(--muted); }
article dd + dt { border-top: 1px solid var(--rule); }
.user-text { white-space: pre-wrap; }
${CONTACT_PAGE_STYLES}`;
