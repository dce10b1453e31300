export const PANEL_STYLES = `
.panel {
  color-scheme: light dark;
  --panel-border: light-dark(#dce4e6, #243a41);
  --panel-primary: light-dark(#0a7683, #4cc7d4);
  --panel-secondary: light-dark(#52676e, #9bb1b7);
  --panel-surface: light-dark(#ffffff, #12242a);
  box-sizing: border-box;
  width: 320px;
  max-height: 100%;
  overflow-y: auto;
  border: 1px solid var(--panel-border);
  border-radius: 12px;
  background: var(--panel-surface);
  color: light-dark(#10242b, #e8f1f3);
  font: 13px/18px IBMPlexSans-Regular, system-ui, sans-serif;
}
.panel section { display: grid; gap: 6px; padding: 12px 16px; border-bottom: 1px solid var(--panel-border); }
.panel h2 { margin: 0; font: 13px/18px IBMPlexSans-SemiBold, system-ui, sans-serif; }
.panel a { color: var(--panel-primary); }
.panel button, .panel select {
  height: 28px;
  padding: 0 8px;
  border: 1px solid var(--panel-border);
  border-radius: 6px;
  background: var(--panel-surface);
  color: inherit;
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
.panel button { color: var(--panel-primary); font-variant-numeric: tabular-nums; }
.panel button:hover, .panel select:hover { border-color: var(--panel-primary); }
.panel button:active { opacity: 0.6; }
.panel select { flex: 1; width: 0; }
.panel .panel-value { height: auto; padding: 0; border: 0; color: inherit; cursor: copy; }
.panel-row { display: flex; align-items: center; justify-content: space-between; gap: 6px; }
.panel-label { color: var(--panel-secondary); }
.panel-buttons { display: flex; flex-wrap: wrap; gap: 6px; }
.panel-status { min-height: 18px; margin: 0; padding: 12px 16px; color: var(--panel-secondary); overflow-wrap: anywhere; }
`;
