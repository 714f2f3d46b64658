import { NOT_MEDICAL_NOTICE } from './labels';

export const PURPOSE = {
    title: 'A boundary around sleep and focus',
    body: 'Routines shield the apps that keep you up or pull you away. Leave an NFC tag in another room, and unlocking becomes a decision.',
};

export const LOCAL_FIRST_PROMISE = {
    title: 'Everything stays on this phone',
    body: 'There is no account and no server. Your routines, history and notes leave the phone only when you export them.',
};

export const NOT_MEDICAL = { title: 'Not a medical device', body: NOT_MEDICAL_NOTICE };

export const SHIELD_LIMITS = {
    title: 'Friction, by design',
    body: 'You can always withdraw screen-time access in system settings, and a tag can be copied. Dusklatch says that the shield is on only when your phone confirms it.',
};
