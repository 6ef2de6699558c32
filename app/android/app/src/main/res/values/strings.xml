<resources>
    <string name="app_name">Study Question Organizer</string>
    <string name="launcher_name">Questions</string>
</resources>
