/* System alerts, sheets and settings pages, and the views that are handed to the app. */

.scrim {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    background: rgb(0 0 0 / 50%);
}

.alert {
    width: 280px;
    margin: auto;
    border-radius: 16px;
    background: var(--raised);
    box-shadow:
        0 0 0 1px var(--pressed),
        0 12px 40px rgb(0 0 0 / 55%);
    text-align: center;

    h2 {
        padding: 20px 18px 6px;
        font-size: 17px;
    }

    p {
        padding: 0 18px 18px;
        color: var(--secondary);
        font-size: 13px;
    }
}

.alert-actions {
    display: flex;

    button {
        flex: 1;
        min-height: 46px;
        color: var(--accent);
        font-size: 17px;
    }

    [data-platform='ios'] & {
        border-top: 1px solid var(--pressed);

        button + button {
            border-left: 1px solid var(--pressed);
            font-weight: 600;
        }
    }

    [data-platform='android'] & {
        flex-direction: column-reverse;
        gap: 4px;
        padding: 0 18px 18px;

        button {
            border-radius: 12px;
            background: var(--surface);
            font-size: 15px;
        }
    }
}

.sheet,
.sheet > form,
.page {
    display: flex;
    flex-direction: column;
    min-height: 0;
}

.sheet {
    max-height: calc(100% - 16px);
    margin-top: auto;
    border-radius: 20px 20px 0 0;
    background: var(--surface);
    box-shadow: 0 0 0 1px var(--pressed);
}

.page {
    flex: 1;
    background: var(--surface);
}

.toolbar {
    display: flex;
    align-items: center;
    justify-content: space-between;

    h2 {
        font-size: 17px;
        text-align: center;
    }

    button {
        min-width: 84px;
        height: 54px;
        padding: 0 16px;
        color: var(--accent);
        font-size: 17px;

        &[type='submit'] {
            font-weight: 600;
        }
    }
}

.sheet-body {
    display: grid;
    gap: 18px;
    padding: 4px 16px 24px;
    overflow-y: auto;

    legend {
        padding: 0 14px 6px;
        color: var(--secondary);
        font-size: 13px;
    }
}

.large-title {
    font-size: 30px;
}

.rows {
    padding: 0 14px;
    border-radius: 12px;
    background: var(--raised);
    font-size: 17px;

    .row {
        min-height: 48px;
    }

    .row + .row {
        border-top: 1px solid var(--pressed);
    }

    input:not([role]) {
        width: 22px;
        height: 22px;
        accent-color: var(--accent-fill);
    }
}

.sheet-body .date-time {
    justify-self: center;
    max-width: 100%;
    margin: 28px 0;
    padding: 14px 20px;
    border: 0;
    border-radius: 14px;
    background: var(--raised);
    font-size: 34px;
}

.backdrop {
    flex: 1;
    background: rgb(0 0 0 / 35%);
    backdrop-filter: blur(10px);

    &[data-scheme='light'] {
        background: rgb(255 255 255 / 35%);
    }
}

.system-report {
    margin: 0;
    padding: 0;
    color: var(--text);
    font: 15px/2.2 var(--font);

    &[data-scheme='light'] {
        color: var(--page);
    }

    li {
        display: flex;
        justify-content: space-between;
    }
}
