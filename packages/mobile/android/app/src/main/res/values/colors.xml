<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#ffffff</color>
    <color name="text_primary">#18181b</color>
    <color name="price_up">#087a4a</color>
    <color name="accent">#1e4dc6</color>
    <color name="ic_launcher_background">#16171a</color>
</resources>
