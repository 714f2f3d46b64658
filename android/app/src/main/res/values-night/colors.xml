<resources>
    <color name="accent">@color/dark_accent</color>
</resources>
