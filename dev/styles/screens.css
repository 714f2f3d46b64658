/* The home screen, the lock screen, other apps, the shield and notifications. */

.screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    overflow-y: auto;
    background: var(--surface);
}

.wallpaper {
    background: linear-gradient(var(--surface), #232c54 35%, #4a3560 75%, var(--surface));
}

.app-grid {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    align-items: start;
    gap: 22px 4px;
    padding: 32px 12px;
    font-size: 12px;

    img {
        display: block;
        width: 60px;
        margin: 0 auto 6px;

        [data-platform='android'] & {
            border-radius: 50%;
        }
    }
}

.lock-clock {
    flex: 1;
    padding-top: 48px;
    font-size: 19px;
    text-align: center;
}

.large-time {
    font-size: 64px;
    font-weight: 600;
    line-height: 1.1;
}

.message {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 16px;
    padding: 28px 28px 8px;
    text-align: center;
    overflow-wrap: anywhere;

    h2 {
        font-size: 24px;
    }

    p {
        color: var(--secondary);
        font-size: 17px;
    }
}

.emblem {
    display: grid;
    place-items: center;
    width: 96px;
    height: 96px;
    border: 4px solid;
    border-radius: 50%;
    color: var(--accent);
}

.stacked-actions {
    display: grid;
    gap: 10px;
    padding: 20px 16px 24px;

    > button {
        height: 50px;
        border-radius: 14px;
        background: var(--raised);
        font-size: 17px;
        font-weight: 600;

        &.primary {
            background: var(--accent-fill);
            color: white;
        }
    }
}

.notification {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 12px 14px;
    border-radius: 18px;
    background: var(--page);
    font-size: 14px;
    white-space: nowrap;

    p {
        flex: 1;
        overflow-wrap: anywhere;
        white-space: normal;
    }

    strong {
        display: block;
    }

    button {
        display: grid;
        place-items: center;
        width: 36px;
        height: 36px;
    }
}

.banner {
    position: absolute;
    z-index: 1;
    inset: 8px 8px auto;
    filter: drop-shadow(0 6px 14px rgb(0 0 0 / 45%));
}
