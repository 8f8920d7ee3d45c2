<resources>
    <string name="app_name" translatable="false">Purlbook</string>
</resources>
