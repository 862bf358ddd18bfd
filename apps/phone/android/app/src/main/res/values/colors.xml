<resources>
    <color name="teeward_background">#F6F5EF</color>
    <color name="teeward_primary">#14593A</color>
</resources>
