export const RESET_PAGE_STYLES = `
@font-face { font-family: 'IBM Plex Sans'; font-weight: 400; src: url(fonts/400.woff2); font-display: swap; }
@font-face { font-family: 'IBM Plex Sans'; font-weight: 600; src: url(fonts/600.woff2); font-display: swap; }
:root {
  color-scheme: light dark;
  --header: #0B3640; --background: #F2F5F6; --surface: #FFFFFF;
  --text: #10242B; --text-secondary: #52676E; --border: #DCE4E6; --input-border: #7F959B;
  --primary: #0A7683; --primary-container: #E0F1F3; --on-primary: #FFFFFF; --error: #BE2620;
}
@media (prefers-color-scheme: dark) {
  :root {
    --header: #0B2229; --background: #081418; --surface: #12242A;
    --text: #E8F1F3; --text-secondary: #9BB1B7; --border: #243A41;
    --primary: #4CC7D4; --primary-container: #12383F; --on-primary: #04262B; --error: #FF8F87;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text);
  font: 1rem/1.375 'IBM Plex Sans', system-ui, sans-serif; overflow-wrap: anywhere;
}
header {
  display: flex; align-items: center; justify-content: center; gap: 12px; padding: 40px 16px 80px;
  background: var(--header); color: #FFFFFF; font-size: 1.75rem; font-weight: 600;
}
main {
  width: min(100% - 32px, 26rem); margin: -48px auto 32px; padding: 24px;
  background: var(--surface); border: 1px solid var(--border); border-radius: 12px;
}
main.message { padding-block: 32px; text-align: center; }
h1 { margin-bottom: 8px; font-size: 1.375rem; line-height: 1.27; font-weight: 600; }
p { color: var(--text-secondary); }
.badge {
  width: 72px; height: 72px; margin-bottom: 12px; padding: 18px; border-radius: 50%;
  background: var(--primary-container); stroke: var(--primary); stroke-width: 2; fill: none;
  stroke-linecap: round; stroke-linejoin: round;
}
label { display: block; margin: 20px 0 6px; font-size: 0.875rem; font-weight: 600; }
input, button { width: 100%; min-height: 52px; padding: 8px 16px; border-radius: 8px; font: inherit; }
input { border: 1px solid var(--input-border); background: none; color: inherit; }
input:focus { border-color: var(--primary); outline: 1px solid var(--primary); }
input[aria-invalid] { border-color: var(--error); outline-color: var(--error); }
.hint { margin-top: 6px; font-size: 0.875rem; }
input[aria-invalid] + .hint { color: var(--error); }
button {
  margin: 24px 0 10px; border: 0; background: var(--primary); color: var(--on-primary);
  font-size: 1.0625rem; font-weight: 600; cursor: pointer;
}
button:hover, button:active { filter: brightness(0.9); }
button:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
`;
