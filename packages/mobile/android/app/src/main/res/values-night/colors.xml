<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#16171a</color>
    <color name="text_primary">#eceef1</color>
    <color name="price_up">#0ecb81</color>
    <color name="accent">#529eff</color>
</resources>
