/* The page and the phone's frame. A narrow window is the phone; a wide one has the panel beside it. */

:root {
    --page: #16171a;
    --surface: #222428;
    --raised: #33363c;
    --pressed: #464a52;
    --line: #3d4047;
    --outline: #7d828b;
    --text: #f5f5f7;
    --secondary: #b0b3ba;
    --accent: #74b8ff;
    --accent-fill: #1d6cf0;
    --positive: #2fa84f;
    --caution: #ff978c;
    --font: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;

    --phone-top: 0px;
    --phone-left: 0px;
    --phone-width: 100vw;
    --phone-height: 100dvh;
    --status-height: 32px;
    --chin-height: 0px;
}

body {
    margin: 0;
    overflow: hidden;
    background: var(--page);
}

/*
 * The last selector is the bare element that react-native-web appends for each Modal. Containment makes it the
 * containing block of the Modal's fixed-position content, which keeps a dialog inside the phone.
 */
#app,
.system-layer,
body > div:not([id], [class], [style]) {
    position: fixed;
    top: calc(var(--phone-top) + var(--status-height));
    left: var(--phone-left);
    width: var(--phone-width);
    height: calc(var(--phone-height) - var(--status-height) - var(--chin-height));
    contain: strict;

    &:empty {
        pointer-events: none;
    }
}

#app {
    display: flex;
    flex-direction: column;
}

/* Behind another screen, the app's controls leave the tab order and the accessibility tree. */
body:has(.screen) > :not(#preview) > * {
    visibility: hidden;
}

#preview {
    color: var(--text);
    color-scheme: dark;
    font: 15px/1.35 var(--font);
}

.system-layer {
    z-index: 1;
    pointer-events: none;

    > * {
        pointer-events: auto;
    }
}

.status-bar {
    position: fixed;
    top: var(--phone-top);
    left: var(--phone-left);
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: var(--phone-width);
    height: var(--status-height);
    padding: 0 8px 0 16px;
    font-size: 13px;
    font-weight: 600;

    /* Generated content, so that a search for a time in the app never matches the status bar. */
    &::before {
        content: attr(data-time);
    }

    button {
        display: flex;
        align-items: center;
        gap: 6px;
        height: 26px;
        padding: 0 11px;
        border-radius: 13px;
        background: var(--raised);
        font-size: 12px;

        &[aria-expanded='true'] {
            background: var(--accent-fill);
            color: white;
        }
    }
}

@media (min-width: 860px) {
    :root {
        --panel-gap: 40px;
        --panel-width: min(100vw - 490px, 740px);
        --phone-width: 390px;
        --phone-height: min(844px, 100dvh - 48px);
        --phone-top: calc((100dvh - var(--phone-height)) / 2);
        --phone-left: calc((100vw - var(--phone-width) - var(--panel-gap) - var(--panel-width)) / 2);
        --status-height: 38px;
        --chin-height: 22px;
    }

    .status-bar {
        padding-left: 30px;
        font-size: 15px;
    }

    .bezel {
        position: fixed;
        z-index: -1;
        top: var(--phone-top);
        left: var(--phone-left);
        width: var(--phone-width);
        height: var(--phone-height);
        border-radius: 28px;
        background: var(--surface);
        box-shadow:
            0 0 0 9px black,
            0 0 0 11px var(--pressed);

        &::before,
        &::after {
            content: '';
            position: absolute;
            left: 50%;
            width: 110px;
            border-radius: 12px;
            translate: -50%;
        }

        /* The camera cut-out. */
        &::before {
            top: 7px;
            height: 24px;
            background: black;
        }

        /* The home indicator. */
        &::after {
            bottom: 8px;
            height: 5px;
            background: var(--secondary);
        }
    }

    [data-platform='android'] .bezel::before {
        top: 10px;
        width: 18px;
        height: 18px;
    }
}
