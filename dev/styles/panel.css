.panel {
    position: fixed;
    z-index: 2;
    inset: var(--status-height) 0 0;
    padding: 12px;
    overflow-y: auto;
    background: var(--page);
    font-size: 14px;

    header {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 12px;

        p,
        span {
            color: var(--secondary);
            font-size: 13px;
        }
    }

    h2 {
        font-size: 20px;
    }

    h3 {
        font-size: 15px;
    }

    button,
    select,
    .input-form input {
        height: 34px;
        padding: 0 10px;
        border-radius: 7px;
    }

    button {
        background: var(--raised);
        white-space: nowrap;

        &:enabled:hover {
            background: var(--pressed);
        }

        &[aria-pressed='true']:enabled {
            background: var(--accent-fill);
            color: white;
        }

        &.destructive:not(:hover) {
            color: var(--caution);
        }
    }

    select,
    .input-form input {
        border: 1px solid var(--outline);
        background: var(--page);
        color: var(--text);
    }

    select {
        width: 164px;
    }

    summary {
        padding: 4px 0;
        cursor: pointer;

        span {
            float: right;
            color: var(--secondary);
        }
    }

    details > :not(summary) {
        max-height: 180px;
        padding: 0 0 0 15px;
        overflow-y: auto;
        color: var(--secondary);
        font-size: 13px;
        list-style: none;
    }

    li {
        padding: 5px 0;
        border-top: 1px solid var(--line);
    }
}

.segments {
    display: flex;
    border-radius: 7px;
    background: var(--raised);
}

.panel-sections {
    margin-top: 14px;
    columns: 330px;
    column-gap: 12px;
}

.panel-section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    margin-bottom: 12px;
    padding: 12px 14px 14px;
    border: 1px solid var(--line);
    border-radius: 12px;
    background: var(--surface);
    break-inside: avoid;
}

.buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;

    > button {
        flex: auto;
    }

    &.thirds > button {
        flex-basis: 30%;
    }
}

.input-form {
    display: flex;
    align-items: end;
    gap: 6px;

    label {
        flex: 1;
        min-width: 0;
        color: var(--secondary);
    }

    input {
        width: 100%;
        margin-top: 3px;
    }

    button {
        width: 76px;
    }
}

@media (min-width: 860px) {
    .panel {
        inset: 0 auto 0 calc(var(--phone-left) + var(--phone-width) + var(--panel-gap));
        width: var(--panel-width);
        padding: calc(var(--phone-top) - 10px) 4px 12px;
    }
}
