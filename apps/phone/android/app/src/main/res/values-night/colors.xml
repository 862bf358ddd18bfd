<resources>
    <color name="teeward_background">#0E1512</color>
    <color name="teeward_primary">#6FD39B</color>
</resources>
