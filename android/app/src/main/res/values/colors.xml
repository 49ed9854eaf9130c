<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="icon_background">#146C43</color>
    <color name="primary">#146C43</color>
    <color name="splash_background">#146C43</color>
    <color name="window_background">#F2F4F1</color>
</resources>
