/* The signed-out pages load without MUI. These rules match its components as config/theme.ts styles them. */

.form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 8px;
}

.divider {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--textSecondary);
  font-size: 0.875rem;

  &::before,
  &::after {
    content: '';
    flex: 1;
    border-top: 1px solid var(--border);
  }
}

.button {
  box-sizing: border-box;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 6px 16px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: none;
  color: var(--text);
  font: 600 0.875rem / 1.3 var(--fontFamily);
  text-decoration: none;
  cursor: pointer;
  transition: background-color 0.2s;

  &:hover {
    background: color-mix(in srgb, currentColor 6%, transparent);
  }

  &:active {
    opacity: 0.75;
  }

  &:focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }

  &:disabled {
    opacity: 0.4;
    pointer-events: none;
  }

  &[aria-pressed='false'] {
    color: var(--textSecondary);
    font-weight: 400;
  }
}

.contained {
  composes: button;
  background: var(--primary);
  color: var(--onPrimary);

  &:hover {
    background: var(--textSecondary);
  }
}

.outlined {
  composes: button;
  border-color: var(--outline);
}

.text {
  composes: button;
  padding-inline: 8px;
  color: var(--accent);
}

.spinner {
  align-self: center;
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.field {
  position: relative;
  color: var(--textSecondary);

  &:focus-within {
    color: var(--accent);
  }

  &:has([aria-invalid='true']) {
    color: var(--danger-text);
  }

  label {
    position: absolute;
    top: -9px;
    left: 9px;
    padding: 0 5px;
    background: var(--surface);
    font-size: 0.75rem;
  }

  input {
    box-sizing: border-box;
    width: 100%;
    min-height: 56px;
    padding: 0 13px;
    border: 1px solid var(--outline);
    border-radius: 8px;
    background: none;
    color: var(--text);
    font: inherit;
    outline: 0 solid var(--accent);
    outline-offset: -2px;
  }

  input:focus {
    outline-width: 2px;
  }

  input[aria-invalid='true'] {
    border-color: var(--danger-text);
    outline-color: var(--danger-text);
  }

  p {
    margin: 3px 14px 0;
    font-size: 0.8125rem;
    line-height: 1.4;
  }
}

.notice {
  display: grid;
  justify-items: start;
  gap: 12px;
  padding: 16px;
  border-radius: 8px;
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.4;
}
