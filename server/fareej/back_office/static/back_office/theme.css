/* The app's colours, type and shapes, over Django's admin styles. */

@font-face { font-family: Figtree; font-weight: 400; src: url('fonts/Figtree_400Regular.ttf'); }
@font-face { font-family: Figtree; font-weight: 600; src: url('fonts/Figtree_600SemiBold.ttf'); }

:root {
  --slate: #252b37;
  --lime: #bef264;
  --lime-pressed: #a3e635;
  --card-bg: #fff;
  --fill: #f2f3f5;

  --font-family-primary: Figtree, system-ui, sans-serif;
  --primary: var(--slate);
  --secondary: var(--slate);
  --accent: #fff;
  --body-fg: #101828;
  --body-bg: #fff;
  --body-quiet-color: #535862;
  --body-medium-color: #535862;
  --header-color: #fff;
  --link-fg: #3f6a0a;
  --link-hover-color: var(--slate);
  --hairline-color: #e8eaeb;
  --border-color: #d5d7da;
  --error-fg: #b42318;
  --message-success-bg: #f3fcdd;
  --message-warning-bg: #fef3d6;
  --message-error-bg: #feedeb;
  --darkened-bg: #fafafa;
  --button-fg: var(--slate);
  --button-bg: var(--fill);
  --button-hover-bg: var(--hairline-color);
  --default-button-bg: var(--lime);
  --default-button-hover-bg: var(--lime-pressed);
  --delete-button-bg: #feedeb;
  --delete-button-hover-bg: #feedeb;
  --object-tools-bg: var(--lime);
  --object-tools-hover-bg: var(--lime-pressed);
}

/* Page */
#header { padding: 14px 24px; background: linear-gradient(100deg, var(--slate), #3b4760); }
#site-name a { display: flex; align-items: center; gap: 10px; font-size: 1.125rem; font-weight: 600; }
#user-tools, #logout-form button { font-size: 0.875rem; font-weight: 400; letter-spacing: 0; text-transform: none; }
/* The menu shows where the administrator is. */
nav[aria-label='Breadcrumbs'] { display: none; }
.main { display: flex; }
.main > .content { flex: 1; min-width: 0; }
#content { padding: 28px 32px; }
h1, h2 { color: var(--body-fg); font-weight: 600; }
h1 { font-size: 1.5rem; }
.description, .empty { margin: 0 0 20px; padding: 0; color: var(--body-quiet-color); font-size: 0.875rem; }
.empty { padding: 48px 0; text-align: center; }

/* Menu */
.sidebar { flex: 0 0 200px; padding: 12px; border-inline-end: 1px solid var(--hairline-color); background: var(--darkened-bg); }
.menu h2 { margin: 20px 12px 6px; color: var(--body-quiet-color); font-size: 0.75rem; }
.menu a { display: block; padding: 11px 12px; border-radius: 12px; color: var(--body-fg); }
.menu a:hover { background: var(--fill); }
.menu a[aria-current] { background: var(--slate); color: #fff; font-weight: 600; }

/* Overview */
.cards { display: grid; grid-template-columns: repeat(auto-fit, minmax(160px, 1fr)); gap: 16px; margin-bottom: 36px; }
.cards a, .details { padding: 20px; border: 1px solid var(--hairline-color); border-radius: 16px; box-shadow: 0 1px 8px #8690a31a; color: var(--body-quiet-color); }
.cards a:hover { border-color: var(--slate); }
.cards strong { display: block; color: var(--body-fg); font-size: 1.875rem; }
.steps { padding-inline-start: 20px; }
.steps li { padding: 6px 0; font-size: 0.875rem; }
.steps a { font-weight: 600; }

/* Lists */
#changelist table thead th { text-transform: none; font-size: 0.8125rem; }
#changelist td, #changelist tbody th { padding: 10px; background: var(--card-bg); font-size: 0.875rem; vertical-align: middle; }
#changelist #toolbar { padding: 0 0 12px; border: 0; background: none; }
#changelist #toolbar #searchbar { height: 34px; border-radius: 12px; vertical-align: middle; }
#changelist #toolbar form input[type='submit'] { height: 40px; padding: 0 16px; border: 0; border-radius: 12px; background: var(--fill); box-shadow: none; }
.field-get_amount, .field-get_annual_rent, .field-get_received_at { white-space: nowrap; }
#changelist .paginator { border-bottom: 0; }
#changelist-filter { flex-basis: 180px; margin-inline-start: 20px; padding: 8px 0; border-radius: 16px; }
#changelist-filter h2 { background: none; color: var(--body-fg); font-weight: 600; text-transform: none; }
.thumbnail { display: block; width: 72px; height: 48px; border-radius: 8px; object-fit: cover; }

/* Forms */
fieldset.module .fieldset-heading { padding: 8px 10px; border: 0; background: none; color: var(--body-fg); font-size: 1.125rem; font-weight: 600; }
fieldset .description { margin: 0 10px; }
.form-row, .form-row.errors { border-bottom: 0; font-size: 0.875rem; }
.form-row .flex-container { align-items: center; }
.form-row input:not([type='checkbox'], [type='file']), .form-row select, .form-row textarea { box-sizing: border-box; width: 20em; max-width: 100%; min-height: 40px; padding: 8px 12px; border: 1px solid var(--border-color); border-radius: 12px; font-family: inherit; font-size: 0.875rem; }
.form-row.errors input:not([type='checkbox']) { border-color: var(--error-fg); }
form .aligned div.help, .help { font-size: 0.8125rem; }
input[type='checkbox'] { accent-color: var(--slate); }
.details { display: grid; grid-template-columns: 150px 1fr; gap: 10px 0; max-width: 640px; margin: 0 0 20px; }
.details dt, .details dd { margin: 0; font-weight: 400; overflow-wrap: anywhere; }
.details dd { color: var(--body-fg); font-weight: 600; }
.errornote { border: 0; border-radius: 12px; background: var(--message-error-bg); }

/* Buttons */
.submit-row { padding: 0 10px; border: 0; background: none; }
.submit-row input, .submit-row input.default, .submit-row a.deletelink, .object-tools a:link, .object-tools a:visited, .delete-confirmation form input[type='submit'], .delete-confirmation form .cancel-link { height: auto; padding: 12px 20px; border-radius: 12px; font-size: 0.875rem; font-weight: 600; letter-spacing: 0; text-transform: none; }
.submit-row a.deletelink, .delete-confirmation form input[type='submit'] { color: var(--error-fg); }
.delete-confirmation form .cancel-link { background: var(--fill); }
.object-tools a.addlink { background-image: none; }
.object-tools a.historylink { background: var(--fill); }
.object-tools { margin-top: -60px; }
.description + #content-main .object-tools { margin-top: -92px; }

/* Photos */
.photo-order { display: flex; flex: 1; flex-wrap: wrap; gap: 12px; }
.photo-order figure { position: relative; margin: 0; }
.photo-order img { display: block; width: 180px; height: 120px; border-radius: 12px; object-fit: cover; }
.photo-order figure:first-child::before { content: 'Cover'; position: absolute; inset: 8px auto auto 8px; padding: 3px 10px; border-radius: 99px; background: var(--lime); font-weight: 600; }
.photo-order figcaption { display: flex; gap: 4px; margin-top: 6px; }
.photo-order button { flex: 1 1 auto; height: 36px; border: 0; border-radius: 8px; background: var(--fill); font: inherit; cursor: pointer; }

/* Sign-in */
.login #container { border-radius: 28px; overflow: hidden; }
.login .form-row input:not([type='checkbox'], [type='file']), .login .submit-row input { width: 100%; }
.login .submit-row input { background: var(--lime); }
.login .submit-row { padding: 12px 0 0; }

@media (max-width: 767px) {
  .main { flex-direction: column; }
  .sidebar { display: flex; flex: none; overflow-x: auto; white-space: nowrap; }
  .menu { display: flex; }
  .menu h2 { display: none; }
  #content { padding: 16px; }
  .object-tools, .description + #content-main .object-tools { margin-top: 0; }
  .form-row .flex-container { align-items: stretch; }
}
