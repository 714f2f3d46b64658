<!-- From src/theme. The native screens are dark in both themes, because they appear at night. -->
<resources>
    <color name="accent">#006BD6</color>
    <color name="dark_background">#383A40</color>
    <color name="dark_border">#565A60</color>
    <color name="dark_text">#FCFCFC</color>
    <color name="dark_secondary_text">#B6B7B9</color>
    <color name="dark_accent">#74B8FF</color>
    <color name="button_fill">#23843B</color>
</resources>
