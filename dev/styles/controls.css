/* Controls shared by the panel and the system UI. `:where` keeps these defaults easy to override. */

:where(#preview) {
    * {
        box-sizing: border-box;
        margin: 0;
    }

    button,
    input,
    select {
        color: inherit;
        font: inherit;
    }

    button {
        padding: 0;
        border: 0;
        background: none;
        cursor: pointer;

        &:active {
            opacity: 0.7;
        }

        &:disabled {
            opacity: 0.45;
            cursor: default;
        }
    }

    fieldset {
        padding: 0;
        border: 0;
    }

    :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: 1px;
    }

    [tabindex='-1']:focus-visible {
        outline: none;
    }

    [role='switch'] {
        width: 42px;
        height: 26px;
        border-radius: 13px;
        background: radial-gradient(circle, white 10px, transparent 11px) left / 26px no-repeat var(--outline);
        appearance: none;
        cursor: pointer;
        transition: background 0.15s;

        &:checked {
            background-color: var(--positive);
            background-position: right;
        }
    }
}

.row {
    display: flex;
    align-items: center;
    gap: 12px;

    > span,
    > label {
        flex: 1;
    }
}
