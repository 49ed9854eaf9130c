<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#6FD69B</color>
    <color name="splash_background">#0C100E</color>
    <color name="window_background">#0C100E</color>
</resources>
