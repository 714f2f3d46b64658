<resources>
    <string name="app_name">Dusklatch</string>

    <string name="guard_summary">Shields the apps and websites you choose</string>
    <string name="guard_description">During a protected session, Dusklatch checks which apps are on screen and reads your browser\'s address bar, so that it can cover the apps and websites you chose.\n\nIt does not read pages, messages or passwords. It stores no address, and nothing leaves your phone.</string>

    <string name="shield_app_until">This app is shielded until %1$s.</string>
    <string name="shield_website_until">This website is shielded until %1$s.</string>
    <string name="shield_close">Close</string>
    <string name="shield_unlock">Unlock in Dusklatch</string>

    <string name="session_wind_down_until">Winding down until %1$s</string>
    <string name="session_active_until">Active until %1$s</string>
    <string name="session_paused_until">Paused until %1$s</string>
    <string name="session_paused">Paused</string>

    <string name="noise_title">Playing noise</string>
    <string name="noise_stop">Stop noise</string>

    <string name="motion_title">Counting phone movements</string>
    <string name="motion_message">Stops when your session ends</string>

    <string name="alarm_message">Your session has ended</string>
    <string name="alarm_dismiss">Dismiss</string>

    <string name="channel_session">Current session</string>
    <string name="channel_noise">Noise</string>
    <string name="channel_motion">Movement count</string>
    <string name="channel_alarm">Alarms</string>

    <string name="privacy_title">Your health data</string>
    <string name="privacy_body">If you connect Health Connect, Dusklatch reads the last 30 days of your sleep, resting heart rate, heart rate variability, oxygen saturation and respiratory rate. It uses them to show averages and your sleep record index.\n\nDusklatch never writes health data. It has no account and no server, and it shares your health data with no one. Daily figures are kept on this phone and are left out of backups.\n\nYou can withdraw access in Health Connect at any time. To erase the figures, choose Delete all data in Dusklatch\'s Settings.\n\nDusklatch is not a medical device. It gives no diagnosis, treatment or emergency service.</string>
</resources>
