<resources>
    <string name="app_name">Tarazu</string>
</resources>
