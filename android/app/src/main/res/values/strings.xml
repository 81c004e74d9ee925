<resources>
    <string name="app_name" translatable="false">Unlatch</string>
    <string name="js_entry_path" translatable="false">index</string>

    <string name="action_label">Action</string>
    <string name="action_unlock">Unlock</string>
    <string name="action_wake">Wake</string>
    <string name="choose_another_computer">Choose one</string>
    <string name="computer_label">Computer</string>
    <string name="computer_removed">Computer removed</string>
    <string name="default_computer">Default computer</string>
    <string name="no_computers">No computers yet</string>
    <string name="no_computers_hint">No computers yet. The widget will use the first one that you pair in Unlatch.</string>
    <string name="notification_channel_name">Unlock requests</string>
    <string name="pair_computer">Pair now</string>
    <string name="save_widget">Save</string>
    <string name="unlock_computer">Unlock computer</string>
    <string name="unlock_named_computer">Unlock %1$s</string>
    <string name="unlock_request_body">A computer is waiting for your approval.</string>
    <string name="unlock_request_title">Unlock request</string>
    <string name="wake_named_computer">Wake %1$s</string>
    <string name="widget_description">Unlock or wake a computer with one tap.</string>
    <string name="widget_name">Unlock or wake</string>
</resources>
