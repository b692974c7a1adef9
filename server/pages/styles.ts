/** The colours and sizes are those of LOOK.md. */
export const STYLES = `
:root {
  color-scheme: light dark;
  --page: #FAFBFC; --card: #FFFFFF; --inset: #EFEFF4; --line: #E2E8F0;
  --text: #2D3748; --secondary: #5A6478; --brand: #4F46E5; --danger: #BE123C; --on-fill: #FFFFFF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0F1226; --card: #191D38; --inset: #242948; --line: #2C3256;
    --text: #ECEEF8; --secondary: #A6ADC8; --brand: #A5B4FC; --danger: #FB7185; --on-fill: #1E1B4B;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  max-width: 640px; margin: auto; padding: 16px;
  background: var(--page); color: var(--text);
  font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere;
}
body, main { display: grid; gap: 16px; }
header {
  padding: 24px 16px; border-radius: 16px; text-align: center;
  background: linear-gradient(#1E1B4B, #4338CA); color: #E9C46A;
}
h1 { font-size: 1.5rem; line-height: 1.4; color: #FFFFFF; }
h2 { font-size: 1.125rem; }
section, form {
  display: grid; gap: 12px; padding: 16px;
  border: 1px solid var(--line); border-radius: 12px; background: var(--card);
}
a { display: inline-flex; align-items: center; min-width: 44px; min-height: 44px; color: var(--brand); }
label { margin-bottom: -8px; font-weight: 600; }
input, button { width: 100%; min-height: 48px; padding: 8px 12px; border-radius: 12px; font: inherit; }
input { border: 1px solid var(--secondary); background: var(--page); color: inherit; }
input[aria-invalid] { border: 2px solid var(--danger); }
button { border: 0; background: var(--brand); color: var(--on-fill); font-weight: 600; cursor: pointer; }
button.destructive { background: var(--danger); }
button.secondary { background: var(--inset); color: var(--brand); }
a:active, button:active { opacity: 0.65; }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
[hidden] { display: none; }
.inset { padding: 12px; border-radius: 8px; background: var(--inset); }
.error { color: var(--danger); }
footer, nav { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 16px; }
nav { width: 100%; font-size: 0.875rem; }
nav a { justify-content: center; }
nav [aria-current="true"] { color: var(--secondary); text-decoration: none; }
`;
