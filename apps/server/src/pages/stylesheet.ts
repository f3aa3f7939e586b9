/** The app's palette and shapes. The layout inlines it, so each page is a single request. */
export const STYLESHEET = `
  :root {
    color-scheme: light;
    --card: #fff; --page: #f2f2f2; --ink: #0d0d0d; --quiet: #5f5f5f; --outline: #7c8783;
    --sky: #91bfff; --mist: #cdddf3; --link: #0a58c8; --danger: #b80000;
  }
  * { box-sizing: border-box; }
  body {
    margin: 0; padding: 0 16px; color: var(--ink); overflow-wrap: anywhere;
    font: 1rem/1.6 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
    background: linear-gradient(var(--mist), var(--page) 340px) no-repeat var(--page);
  }
  header, main, footer { max-width: 42rem; margin: 0 auto; }
  header { display: flex; align-items: center; justify-content: space-between; padding: 20px 4px; }
  .brand { display: flex; align-items: center; gap: 8px; }
  .brand svg { height: 28px; }
  .brand svg:first-child { height: 44px; }
  main { padding: clamp(16px, 5.5vw, 24px); border-radius: 20px; background: var(--card); }
  footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; padding: 12px 0 24px; }
  header a, footer a { display: flex; align-items: center; min-height: 44px; font-size: 0.875rem; }
  h1 { margin: 0 0 12px; font-size: clamp(1.3rem, 6.5vw, 1.625rem); line-height: 1.25; }
  h2 { margin: 28px 0 8px; font-size: 1.125rem; line-height: 1.3; }
  p, ul { margin: 0 0 12px; }
  ul { padding-left: 20px; }
  li { margin-bottom: 6px; }
  li::marker { color: var(--link); }
  a { color: var(--link); }
  :focus-visible { outline: 3px solid var(--link); outline-offset: 2px; }
  .picture {
    display: block; width: 100%; height: min(200px, 22vh); margin-bottom: 16px; padding: 8px;
    border-radius: 15px; object-fit: contain; background: var(--mist);
  }
  .note { color: var(--quiet); font-size: 0.875rem; }
  .error { margin: 6px 6px 0; color: var(--danger); font-size: 0.875rem; }
  label { display: block; margin: 20px 6px 6px; font-size: 0.875rem; font-weight: 600; }
  input {
    width: 100%; min-height: 50px; padding: 0 15px; font: inherit;
    border: 2px solid var(--outline); border-radius: 17px;
  }
  input[aria-invalid='true'] { border-color: var(--danger); }
  .button {
    display: flex; align-items: center; justify-content: center; width: 100%; min-height: 53px;
    margin: 16px 0; padding: 6px 22px; border: 0; border-radius: 20px; cursor: pointer;
    font: inherit; font-weight: 600; text-decoration: none; color: var(--ink); background: var(--sky);
  }
  .button:active { opacity: 0.6; }
  .button.danger { border: 2px solid var(--danger); color: var(--danger); background: var(--card); }
`;
